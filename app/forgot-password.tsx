export { ForgotPasswordScreen as default } from '@/features/password/ForgotPasswordScreen';
