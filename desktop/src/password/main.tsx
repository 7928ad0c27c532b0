import { renderPage } from '../renderPage';
import { PasswordPage } from './PasswordPage';

// Opening a newer link in the same tab changes only the fragment, which loads no page.
addEventListener('hashchange', () => location.reload());

renderPage(<PasswordPage token={location.hash.slice(1)} />);
