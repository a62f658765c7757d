/** A refunded iOS purchase still has the state `purchased`; only its revocation date differs. */
export const isLivePurchase = (purchase) =>
  purchase.purchaseState === 'purchased' && !purchase.revocationDateIOS;

export const getPurchaseSource = (purchase) =>
  /family/i.test(purchase.ownershipTypeIOS) ? 'family' : 'purchase';

const compareBuildNumbers = (firstBuild, secondBuild) => {
  const [firstParts, secondParts] = [firstBuild, secondBuild].map((build) =>
    build.split('.').map(Number),
  );
  for (let index = 0; index < Math.max(firstParts.length, secondParts.length); index += 1) {
    const difference = (firstParts[index] ?? 0) - (secondParts[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
};

/** The sandbox reports build "1.0" for everyone, App Review included, so only production counts. */
export const isEarlierBuyer = (appTransaction, lastPaidBuildNumber) =>
  appTransaction?.environment.toLowerCase() === 'production' &&
  compareBuildNumbers(appTransaction.originalAppVersion, lastPaidBuildNumber) <= 0;
