import sharp from 'sharp';

export const aPicture = (width = 64, height = 48, background = 'teal') =>
  sharp({create: {width, height, channels: 3, background}});

export async function addPhoto(client, picture = aPicture()) {
  const jpeg = await picture.jpeg().toBuffer();
  return (await client.upload('/media', jpeg, 'photo.jpg')).body.mediaKey;
}

/** Posts a story as the client's user, and gives its id and its photo's key. */
export async function addStory(client, fields = {}) {
  const mediaKey = await addPhoto(client);
  const {status, body} = await client.post('/stories', {mediaKey, ...fields});
  if (status !== 200) {
    throw new Error(`The story was refused: ${body.message}`);
  }
  return {id: body.id, mediaKey};
}

export async function follow(follower, followed) {
  await follower.put(`/following/${followed.id}`);
  await followed.put(`/followers/${follower.id}`);
}

export const feedOf = async client => (await client.get('/stories')).body.items;

export const captionsSeenBy = async client =>
  (await feedOf(client)).map(story => story.caption);
