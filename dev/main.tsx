import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { Preview } from './Preview';
import { loadFileIndex } from './standIns/browserFileSystem';

// Detaches inactive tabs, which is the default on a phone.
enableScreens();

const panelContainer = document.documentElement.appendChild(document.createElement('aside'));
panelContainer.id = 'panel';

await loadFileIndex();
createRoot(document.getElementById('root')!).render(<Preview panelContainer={panelContainer} />);
