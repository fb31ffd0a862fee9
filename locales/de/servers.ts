import type { servers as english } from '../en/servers';

export const servers: typeof english = {
  title: 'Server',
  add: 'Server hinzufügen',
  switchLabel: 'Server: {{name}}. Server wechseln',
  editLabel: '{{name}} bearbeiten',
  notChecked: 'Noch nicht geprüft',
};
