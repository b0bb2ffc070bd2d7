import {createRoot} from 'react-dom/client';
import {Workbench} from './panel/Workbench';
import {PreviewSession} from './PreviewSession';

/** A narrower window shows the app alone, as the workbench's phone frame does. */
const MIN_WORKBENCH_WIDTH = 760;

const root = createRoot(document.getElementById('root') ?? document.body);

if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  root.render(<Workbench />);
} else {
  const session = new PreviewSession(root);
  await session.start(new URLSearchParams(window.location.search));
  window.previewSession = session;
}
