export { activity } from './activity';
export { auth } from './auth';
export { calendar } from './calendar';
export { classes } from './classes';
export { common } from './common';
export { errors } from './errors';
export { navigation } from './navigation';
export { people } from './people';
