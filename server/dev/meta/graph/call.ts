import type {Platform} from '@replywren/contract';
import type {Context} from '../context';
import type {MetaRequest} from '../http';

/** What a Graph handler is given, once the token has passed. */
export interface GraphCall extends Context, MetaRequest {
  platform: Platform;
}

export type Handler<Node> = (call: GraphCall, node: Node) => object;
