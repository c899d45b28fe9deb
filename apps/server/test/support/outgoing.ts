export function waitingJobs(server, kind) {
  return server.services().db.query.selectFrom('jobs').selectAll().where('kind', '=', kind).execute();
}

export async function failures(server) {
  return (await server.office.get('/office/channels')).body.failures;
}

export async function channelState(server, channel) {
  const { channels } = (await server.office.get('/office/channels')).body;
  return channels.find((each) => each.channel === channel).state;
}
