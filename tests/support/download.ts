export async function download(member, path, query = {}) {
  return (await member.request('get', path).query(query).responseType('blob').expect(200)).body;
}

export async function downloadText(member, path, query) {
  return (await download(member, path, query)).toString();
}
