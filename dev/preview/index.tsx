// The preview's entry point: passes the stand-in services to App.
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { deviceControls, initializeDevice } from './deviceControls';
import { enableMouseGestures } from './mouseGestures';
import { reportMovedViews } from './movedViews';
import { previewServices } from './previewServices';
import { enableTouchDrag } from './touchDrag';
import { answerFileChoosers } from './uploads';

Object.assign(globalThis, { atollPreview: { ...deviceControls, services: previewServices } });
initializeDevice();
enableMouseGestures();
enableTouchDrag();
reportMovedViews();
answerFileChoosers();

createRoot(document.getElementById('root')!).render(<App services={previewServices} />);
