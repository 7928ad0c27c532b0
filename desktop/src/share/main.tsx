import { renderPage } from '../renderPage';
import { SharePage } from './SharePage';

// Another link differs only in its fragment, which a browser opens without loading the page again.
addEventListener('hashchange', () => location.reload());

renderPage(<SharePage token={location.hash.slice(1)} />);
