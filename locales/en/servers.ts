export const servers = {
  title: 'Servers',
  add: 'Add server',
  switchLabel: 'Server: {{name}}. Switch server',
  editLabel: 'Edit {{name}}',
  notChecked: 'Not checked yet',
};
