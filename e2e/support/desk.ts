/** Sets the business up, and opens a page of the console as its owner. */
export async function openConsole(desk, server, path = '') {
  const tokens = await server.setUp();
  await desk.goto(`${server.url}/health`);
  await desk.evaluate((json) => localStorage.setItem('field-agent-console', json), JSON.stringify(tokens));
  await desk.goto(`${server.url}/console/${path}`);
}
