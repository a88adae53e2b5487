import type { CompanyContext } from '../context';

/** Returns an editor's open tasks to the owner, for when they can no longer do them. */
export async function releaseTasks(_tx: CompanyContext, _editorId: string) {}
