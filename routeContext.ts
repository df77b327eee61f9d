/** The route files. Only Metro implements `require.context`, so `App` takes this as a prop. */
export const routeContext = require.context('./app', true, /\.tsx$/);
