export interface Claim {
  /** Take the storage from whoever has it. */
  force: boolean;
  /** Called when another copy of the app has the storage, now or later. */
  onTaken(): void;
}

/** Resolves once this copy of the app alone may write. A phone runs only one. */
export async function claimStorage(_claim: Claim): Promise<void> {}
