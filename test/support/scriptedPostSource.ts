import {FakePostSource} from '../../dev/samples/fakePostSource';
import type {FetchResult, PostSource} from '../../types/postSource';

/** Answers with `nextResults` in order, then as `FakePostSource` does, and records each request. */
export class ScriptedPostSource implements PostSource {
  private fallback = new FakePostSource();
  mediaHosts = this.fallback.mediaHosts;
  nextResults: (FetchResult | Promise<FetchResult>)[] = [];
  requestedIds: string[] = [];

  async fetchPost(...[statusId, access]: Parameters<PostSource['fetchPost']>) {
    this.requestedIds.push(statusId);
    return (
      this.nextResults.shift() ?? this.fallback.fetchPost(statusId, access)
    );
  }
}
