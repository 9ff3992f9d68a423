/** Every file under `app/`, gathered by the bundler for the router. */
export const routes = require.context('./app');
