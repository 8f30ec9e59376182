function routesIn(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? routesIn(handle) : [];
  });
}

// Every route that an Express app serves, such as "GET /tasks/:id", in alphabetical order.
export function routesOf(app) {
  return routesIn(app.router).sort();
}
