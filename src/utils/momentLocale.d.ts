declare module 'moment/locale/uk';
