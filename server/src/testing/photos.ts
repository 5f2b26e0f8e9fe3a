import type { InjectOptions } from 'fastify';
import sharp, { type Color, type Sharp } from 'sharp';
import type { Answer, Person, TestServer } from './testServer';

export const plainImage = (width = 40, height = 30, background: Color = 'teal'): Sharp =>
  sharp({ create: { width, height, channels: 4, background } });

export async function upload(
  { api }: TestServer,
  { token }: Pick<Person, 'token'>,
  payload: InjectOptions['payload'],
  type = 'image/jpeg',
): Promise<Answer> {
  const headers = { authorization: `Bearer ${token}`, ...(type && { 'content-type': type }) };
  const reply = await api.inject({ method: 'POST', url: '/photos', headers, payload });
  return { status: reply.statusCode, body: reply.json() };
}

/** The address of a small photo that this person has just uploaded. */
export const newPhoto = async (server: TestServer, person: Person): Promise<string> =>
  (await upload(server, person, await plainImage().jpeg().toBuffer())).body.url;
