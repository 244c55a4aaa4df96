/** The message kind and the result kind of each encoding; see docs/reading-x.md. */
const ENCODING_KINDS = {
  C1: ['"GraphQLRequestStream.Completed"', '"Result.Ok"'],
  C2: ['1', '"Result.Ok"'],
  C3: ['1', '0'],
};

type PageEncoding = keyof typeof ENCODING_KINDS;

export const PAGE_ENCODINGS = Object.keys(ENCODING_KINDS) as PageEncoding[];

interface PageOptions {
  encoding?: PageEncoding;
  isSignedIn?: boolean;
  bodyHtml?: string;
}

const buildDataScript = (reply: object, encoding: PageEncoding): string => {
  const [messageKind, resultKind] = ENCODING_KINDS[encoding];
  const literal = JSON.stringify(JSON.stringify(reply)).replace(/</g, '\\x3C');
  return `<script>($R=>$R[0].next($R[1]={kind:${messageKind},requestId:0,result:$R[2]={kind:${resultKind},value:${literal}}}))($R["tsr"]);document.currentScript.remove()</script>`;
};

/** Returns a page of X's new web app that embeds the GraphQL `replies`. */
export const buildPage = (
  replies: object[],
  {encoding = 'C3', isSignedIn = false, bodyHtml = ''}: PageOptions = {},
): string =>
  [
    '<!DOCTYPE html><html lang="en"><head><meta charSet="utf-8"/><title>X</title>',
    `<link rel="alternate" href="entry-client-logged-${isSignedIn ? 'in' : 'out'}.js"/>`,
    `</head><body>${bodyHtml}`,
    '<script data-tsr-stream-part="">(self.$R=self.$R||{})["tsr"]=[{next(){}}]</script>',
    ...replies.map(reply => buildDataScript(reply, encoding)),
    '</body></html>',
  ].join('');

/** Returns the reply to `TweetResultByRestId` in the Relay schema; a missing post has no `result`. */
export const buildRelayReply = (statusId: string, result?: object): object => ({
  data: {tweet_result_by_rest_id: {rest_id: statusId, result}},
});
