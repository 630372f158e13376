import { createRoot } from 'react-dom/client';
import { Preview } from './Preview';
import { loadFileIndex } from './standIns/browserFileSystem';

const panelContainer = document.documentElement.appendChild(document.createElement('aside'));
panelContainer.id = 'panel';

await loadFileIndex();
createRoot(document.getElementById('root')!).render(<Preview panelContainer={panelContainer} />);
