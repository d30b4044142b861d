import '@expo/metro-runtime';
import 'expo';
import {createRoot} from 'react-dom/client';
import App from '../src/App';
import {createBrowserServices} from './browser/services';
import {acquireTabLock} from './browser/tabLock';
import DevPanel from './panel';
import StatusLine from './panel/StatusLine';

const renderInto = (elementId, element) =>
  createRoot(document.getElementById(elementId)).render(element);

const showMessage = message => {
  document.getElementById('app').dataset.message = message;
};

const startApp = async () => {
  await acquireTabLock(() =>
    showMessage(
      'Emberlark is open in another tab, and only one tab can use its database. Close that tab to continue here.',
    ),
  );
  showMessage('Loading Emberlark…');
  renderInto('status', <StatusLine />);
  const {services, panelProps} = await createBrowserServices();
  renderInto('app', <App services={services} />);
  renderInto('panel', <DevPanel {...panelProps} />);
};

startApp().catch(error => {
  showMessage(`Emberlark could not start: ${error.message}`);
  console.error(error);
});
