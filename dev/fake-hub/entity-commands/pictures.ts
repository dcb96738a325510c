import * as z from 'zod/mini';
import { CommandError, UnauthorizedError } from '../core/errors';
import type { Hub } from '../core/hub';
import type { HubState } from '../core/state-machine';
import { createId } from '../core/values';
import { createTextResponse } from '../transport/router';
import { drawArtwork, drawFrontGarden } from './drawings';
import { requireEntity } from './entity-lookup';

const STREAM_FEATURE = 2;
/** The fake hub encodes no video, so its playlist has no segments. */
const EMPTY_PLAYLIST = '#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXT-X-ENDLIST\n';

/** Each returns SVG, or null when the entity has no picture at present. */
const PICTURES: Record<string, (entity: HubState) => string | null> = {
  camera: ({ state }) => (state === 'idle' ? null : drawFrontGarden(new Date(), false)),
  image: ({ lastChanged }) => drawFrontGarden(new Date(lastChanged * 1000), true),
  media_player: ({ attributes }) => drawArtwork(String(attributes.media_title)),
};

function addPictureRoute(hub: Hub, domain: string, drawPicture: (entity: HubState) => string | null): void {
  hub.router.add('GET', `/api/${domain}_proxy/:entityId`, 'public', ({ params, url, token, headers }) => {
    const entity = hub.states.get(params.entityId ?? '');
    if (!entity && !token) throw new UnauthorizedError();
    if (!entity) return createTextResponse('404: Not Found', 404);

    const expectedToken = new URL(String(entity.attributes.entity_picture), url).searchParams.get('token');
    if (!token && (!expectedToken || url.searchParams.get('token') !== expectedToken)) {
      if (headers.authorization) throw new UnauthorizedError();
      return createTextResponse('403: Forbidden', 403);
    }
    const body = drawPicture(entity);
    if (!body) return createTextResponse('503: Service Unavailable', 503);
    return { status: 200, headers: { 'Content-Type': 'image/svg+xml' }, body };
  });
}

export function registerPictures(hub: Hub): void {
  for (const [domain, drawPicture] of Object.entries(PICTURES)) addPictureRoute(hub, domain, drawPicture);

  const streamTokens = new Set<string | undefined>();
  hub.lifecycle.on('stop', () => streamTokens.clear());
  const canStream = (entityId: string): boolean =>
    (Number(requireEntity(hub, 'camera', entityId, 'home_assistant_error').attributes.supported_features) &
      STREAM_FEATURE) !==
    0;

  hub.commands.add('camera/capabilities', { entity_id: z.string() }, ({ entity_id }) => ({
    frontend_stream_types: canStream(entity_id) ? ['hls'] : [],
    two_way_audio: false,
  }));
  hub.commands.add(
    'camera/stream',
    { entity_id: z.string(), format: z.optional(z.literal('hls')) },
    ({ entity_id }) => {
      if (!canStream(entity_id)) throw new CommandError('start_stream_failed', `${entity_id} does not support streams`);
      const streamToken = createId();
      streamTokens.add(streamToken);
      return { url: `/api/hls/${streamToken}/master_playlist.m3u8` };
    },
  );
  hub.router.add('GET', '/api/hls/:streamToken/master_playlist.m3u8', 'public', ({ params }) =>
    streamTokens.has(params.streamToken)
      ? { status: 200, headers: { 'Content-Type': 'application/vnd.apple.mpegurl' }, body: EMPTY_PLAYLIST }
      : createTextResponse('404: Not Found', 404),
  );
}
