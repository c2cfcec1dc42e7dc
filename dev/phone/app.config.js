export { default } from 'lugtone-mobile/app.config.js';
