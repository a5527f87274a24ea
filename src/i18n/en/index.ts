export { common } from './common';
export { live } from './live';
export { report } from './report';
export { season } from './season';
export { settings } from './settings';
export { share } from './share';
export { squad } from './squad';
