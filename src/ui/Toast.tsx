import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from './accessibility';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useColors, type Tone } from './theme';
import { floatingShadow, radius, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and the buttons at the bottom of camera screens. */
const BOTTOM_OFFSET = 84;

const TONE_ICONS = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface ToastOptions {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside a ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    const isBrief = !toast.action && (toast.tone ?? 'success') === 'success';
    const timer = setTimeout(() => setToast(null), isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({
  message,
  tone = 'success',
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View style={[styles.toast, tone === 'error' && styles.error]}>
        <Touchable role="alert" onPress={onDismiss} style={styles.body}>
          <Icon icon={TONE_ICONS[tone]} color={colors.textOnPrimary} size={20} />
          <Text variant="label" color="textOnPrimary" style={styles.message}>
            {message}
          </Text>
        </Touchable>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <Text variant="label" color="textOnPrimary" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: sizes.screenPadding,
    right: sizes.screenPadding,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    backgroundColor: colors.textPrimary,
    borderRadius: radius.banner,
    boxShadow: floatingShadow,
  },
  error: { backgroundColor: colors.error },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  message: { flex: 1 },
  action: { justifyContent: 'center', maxWidth: '40%', paddingRight: spacing.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
