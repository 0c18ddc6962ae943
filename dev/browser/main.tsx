import { createRoot } from 'react-dom/client';
import App from '../../App';
import DevPanel from './panel/DevPanel';
import { browserServices } from './services/browserServices';

createRoot(document.getElementById('app')!).render(
  <App services={browserServices} />,
);

// The browser tests run a production build, which has no panel.
if (import.meta.env.DEV) {
  const panelElement = document.documentElement.appendChild(
    document.createElement('aside'),
  );
  createRoot(panelElement).render(<DevPanel />);
}
