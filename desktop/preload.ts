import { contextBridge, ipcRenderer } from 'electron';

import { EVENT_CHANNEL, REQUEST_CHANNEL } from './ipc/channels';
import type { Bridge } from './ipc/types';

const bridge: Bridge = {
  request: (name, payload) => ipcRenderer.invoke(REQUEST_CHANNEL, name, payload),
  onEvent(listener) {
    // Electron's event object would give the page access to ipcRenderer.
    ipcRenderer.on(EVENT_CHANNEL, (_ipcEvent, event) => listener(event));
  },
};

contextBridge.exposeInMainWorld('pierlightBridge', bridge);
