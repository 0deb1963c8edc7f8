import type {Candidate, IdentifyReply, IdentifyRequest} from '../../contract';
import type {Phone} from './Phone';

/** A profile from the real catalogue. */
export async function candidate(
  phone: Phone,
  scientificName: string,
  confidence = 0.9,
): Promise<Candidate> {
  const reply = await fetch(
    `${phone.server.url}/species/${scientificName}?language=${phone.language}`,
  );
  return {...(await reply.json()), confidence};
}

/** Stands in for the model's next answer, where a test needs a given mistake. */
export async function answerNext(
  phone: Phone,
  json: IdentifyReply,
): Promise<void> {
  await phone.page.route('**/identify', route => route.fulfill({json}), {
    times: 1,
  });
}

/** Fills as the phone uploads and asks. */
export function watchRequests({page}: Phone) {
  const seen = {uploads: 0, identify: [] as IdentifyRequest[]};
  page.on('request', request => {
    const route = `${request.method()} ${new URL(request.url()).pathname}`;
    if (route === 'POST /photos') {
      seen.uploads++;
    } else if (route === 'POST /identify') {
      seen.identify.push(request.postDataJSON());
    }
  });
  return seen;
}
