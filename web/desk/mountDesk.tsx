import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import type {Services} from '../../src/services';
import './styles.css';

export function mountDesk(services: Services) {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page has no #root.');
  // Each screen's address is one segment, so all before it is where we are.
  const basePath = location.pathname.split('/').slice(1, -1).join('/');
  createRoot(root).render(<App services={services} basePath={basePath} />);
}
