const NEVER_EDITED_MS = 0;

export interface ModelEdits {
  rating: number;
  note: string;
  tags: string[];
  collections: string[];
}

interface ModelPost extends ModelEdits {
  rowId: number;
  savedAtMs: number;
  updatedAtMs: number;
  isDeleted: boolean;
}

export interface ModelSnapshot {
  owner: VaultModel;
  createdAtMs: number;
  maxRowId: number;
  posts: Map<string, ModelPost>;
}

const computeUnion = (first: string[], second: string[]) =>
  [...new Set([...first, ...second])].sort();

const pickEdits = ({rating, note, tags, collections}: ModelEdits) => ({
  rating,
  note,
  tags,
  collections,
});

/** The rules of saving, editing, deleting and restoring, with no SQL and no files. */
export class VaultModel {
  private posts = new Map<string, ModelPost>();
  private lastRowId = 0;

  private getVisiblePosts() {
    return new Map([...this.posts].filter(([, post]) => !post.isDeleted));
  }

  private update(postId: string, changes: Partial<ModelPost>) {
    this.posts.set(postId, {...this.posts.get(postId), ...changes});
  }

  describePosts() {
    return [...this.getVisiblePosts()]
      .sort(([first], [second]) => (first < second ? -1 : 1))
      .map(([id, post]) => ({
        id,
        savedAt: new Date(post.savedAtMs).toISOString(),
        updatedAt: new Date(post.updatedAtMs).toISOString(),
        ...pickEdits(post),
      }));
  }

  hasPost(postId: string) {
    return this.getVisiblePosts().has(postId);
  }

  savePost(postId: string, nowMs: number) {
    if (!this.posts.has(postId)) {
      this.update(postId, {
        rowId: ++this.lastRowId,
        savedAtMs: nowMs,
        updatedAtMs: NEVER_EDITED_MS,
        rating: 0,
        note: '',
        tags: [],
        collections: [],
      });
    }
    this.update(postId, {isDeleted: false});
  }

  editPost(postId: string, changes: Partial<ModelEdits>, nowMs: number) {
    const post = this.posts.get(postId);
    const edits = {
      ...pickEdits(post),
      ...changes,
      tags: computeUnion(post.tags, changes.tags ?? []),
      collections: computeUnion(post.collections, changes.collections ?? []),
    };
    if (JSON.stringify(edits) !== JSON.stringify(pickEdits(post))) {
      const updatedAtMs = Math.max(nowMs, post.updatedAtMs + 1);
      this.update(postId, {...edits, updatedAtMs});
    }
  }

  deletePost(postId: string) {
    this.update(postId, {isDeleted: true});
  }

  purgePosts() {
    this.posts = this.getVisiblePosts();
  }

  createSnapshot(nowMs: number): ModelSnapshot {
    const rowIds = [...this.posts.values()].map(post => post.rowId);
    return {
      owner: this,
      createdAtMs: nowMs,
      maxRowId: Math.max(0, ...rowIds),
      posts: this.getVisiblePosts(),
    };
  }

  private addAbsentPosts(snapshot: ModelSnapshot) {
    for (const [postId, incoming] of snapshot.posts) {
      if (!this.posts.has(postId)) {
        this.update(postId, {...incoming, rowId: ++this.lastRowId});
      }
    }
  }

  merge(snapshot: ModelSnapshot) {
    this.purgePosts();
    this.addAbsentPosts(snapshot);
    for (const [postId, incoming] of snapshot.posts) {
      const local = this.posts.get(postId);
      const {updatedAtMs} = incoming;
      if (updatedAtMs > local.updatedAtMs) {
        this.update(postId, {...pickEdits(incoming), updatedAtMs});
      } else if (updatedAtMs === local.updatedAtMs) {
        this.update(postId, {
          collections: computeUnion(local.collections, incoming.collections),
        });
      }
    }
  }

  overwrite(snapshot: ModelSnapshot) {
    this.purgePosts();
    for (const [postId, local] of [...this.posts]) {
      const incoming = snapshot.posts.get(postId);
      const isNewer =
        local.savedAtMs !== incoming?.savedAtMs &&
        (local.savedAtMs > snapshot.createdAtMs ||
          (snapshot.owner === this && local.rowId > snapshot.maxRowId));
      if (!isNewer && !incoming) {
        this.posts.delete(postId);
      } else if (!isNewer) {
        this.update(postId, {...incoming, rowId: local.rowId});
      } else if (incoming && local.updatedAtMs === NEVER_EDITED_MS) {
        const {updatedAtMs} = incoming;
        this.update(postId, {...pickEdits(incoming), updatedAtMs});
      }
    }
    this.addAbsentPosts(snapshot);
  }
}
