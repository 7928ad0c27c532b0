import { renderPage } from '../renderPage';
import { App } from './App';

renderPage(<App />);
