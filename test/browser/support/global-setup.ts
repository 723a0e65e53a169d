export { exportWebApp as default } from '../../support/web-export';
