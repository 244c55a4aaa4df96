import {z} from 'zod';
import {ContentLevel} from '../../../types/content';
import type {StoredContent} from '../../Database/postContent';
import {findStatusLink} from '../../Helpers/statusLinks';
import {readJsonFile} from '../Backups/jsonFiles';
import {getPostFilePath, POST_FILE_FORMAT_VERSION} from '../Posts/postFiles';
import type {VaultFiles} from '../Vault/vaultFiles';

const dateSchema = z.iso.datetime();

const postFileSchema: z.ZodType<StoredContent> = z.object({
  formatVersion: z.literal(POST_FILE_FORMAT_VERSION),
  id: z.string(),
  url: z.string(),
  savedAt: dateSchema,
  contentLevel: z.enum(ContentLevel),
  authorHandle: z.string(),
  authorName: z.string(),
  avatarUrl: z.string().nullable(),
  text: z.string(),
  postedAt: dateSchema.nullable(),
  quotedPost: z
    .object({
      id: z.string(),
      authorHandle: z.string(),
      authorName: z.string(),
      text: z.string(),
      postedAt: dateSchema.nullable(),
    })
    .nullable(),
  article: z.object({title: z.string(), previewText: z.string()}).nullable(),
  hasUnsupportedMedia: z.boolean(),
  media: z.array(
    z.object({
      id: z.string().regex(/^[0-9a-f-]{36}$/),
      kind: z.enum(['video', 'gif', 'image']),
      remoteUrl: z.string(),
      thumbnailUrl: z.string().nullable(),
      width: z.number(),
      height: z.number(),
      durationSec: z.number().nullable(),
      altText: z.string(),
      isQuoted: z.boolean(),
    }),
  ),
});

/** Null when the file is absent, is invalid, or holds another post. */
export const readPostFile = async (
  files: VaultFiles,
  postId: string,
): Promise<StoredContent | null> => {
  const path = getPostFilePath(files, postId);
  if (!(await files.fileSystem.getFileSize(path))) {
    return null;
  }
  const json = await readJsonFile(files.fileSystem, path);
  const content = postFileSchema.safeParse(json).data;
  const link = content && findStatusLink(content.url);
  return content?.id === postId && link?.statusId === postId
    ? {...content, url: link.url}
    : null;
};
