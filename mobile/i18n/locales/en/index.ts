export { default as common } from './common.json';
export { default as decisions } from './decisions.json';
export { default as shell } from './shell.json';
export { default as auth } from './auth.json';
export { default as sync } from './sync.json';
export { default as scoreboard } from './scoreboard.json';
export { default as income } from './income.json';
