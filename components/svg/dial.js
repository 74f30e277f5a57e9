export const DIAL_BOX = '-100 -100 200 200'
export const OVERLAY = { position: 'absolute' }
