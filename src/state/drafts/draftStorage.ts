import type { Adapters } from '../../adapters';
import { defineStoredDocument, type StoredDocument } from '../storedDocument';
import { type Draft, type DraftContext, draftContextSchema, draftSchema, EMPTY_DRAFT_CONTEXT } from './draftSchema';

type Storage = Adapters['storage'];

export interface StoredDrafts {
    drafts: Draft[];
    context: DraftContext;
    /** Drafts that failed validation, for example after a downgrade. Their keys are left untouched. */
    unreadableCount: number;
}

const getAccountPrefix = (accountId: string): string => `draft:${accountId}:`;
const getContextKey = (accountId: string): string => `${getAccountPrefix(accountId)}context`;
const getDraftKey = ({ accountId, id }: Draft): string => `${getAccountPrefix(accountId)}${id}`;

function getDraftDocument(key: string): StoredDocument<Draft> {
    return defineStoredDocument({ key, version: 1, schema: draftSchema });
}

function getContextDocument(accountId: string): StoredDocument<DraftContext> {
    return defineStoredDocument({ key: getContextKey(accountId), version: 1, schema: draftContextSchema });
}

async function listAccountKeys(storage: Storage, accountId: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(getAccountPrefix(accountId)));
}

/** Each draft has its own key, so that an unreadable one cannot affect the others. */
export async function readDrafts(storage: Storage, accountId: string): Promise<StoredDrafts> {
    const draftKeys = (await listAccountKeys(storage, accountId)).filter((key) => key !== getContextKey(accountId));
    const records = await Promise.all(draftKeys.map((key) => getDraftDocument(key).read(storage)));
    const drafts = records.filter((record) => record !== undefined);
    const context = (await getContextDocument(accountId).read(storage)) ?? EMPTY_DRAFT_CONTEXT;
    return { drafts, context, unreadableCount: records.length - drafts.length };
}

export function writeDraft(storage: Storage, draft: Draft): Promise<void> {
    return getDraftDocument(getDraftKey(draft)).write(storage, draft);
}

export function writeDraftContext(storage: Storage, accountId: string, context: DraftContext): Promise<void> {
    return getContextDocument(accountId).write(storage, context);
}

export function eraseDraftContext(storage: Storage, accountId: string): Promise<void> {
    return getContextDocument(accountId).remove(storage);
}

/** The record goes first: an interruption then leaves an unused file, never a draft without its media. */
export async function eraseDraft({ storage, fileStore }: Adapters, draft: Draft): Promise<void> {
    await storage.removeItem(getDraftKey(draft));
    await Promise.all(draft.media.map(({ file }) => file && fileStore.deleteFile(file.name)));
}

export async function eraseAccountDrafts(adapters: Adapters, accountId: string): Promise<void> {
    const { drafts } = await readDrafts(adapters.storage, accountId);
    await Promise.all(drafts.map((draft) => eraseDraft(adapters, draft)));
    const remainingKeys = await listAccountKeys(adapters.storage, accountId);
    await Promise.all(remainingKeys.map((key) => adapters.storage.removeItem(key)));
}
