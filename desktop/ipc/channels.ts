export const REQUEST_CHANNEL = 'pierlight:request';
export const EVENT_CHANNEL = 'pierlight:event';
