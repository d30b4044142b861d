/** The purchases of one store account, kept in `state.getValues().purchases`. */
export const createStoreAccount = state => {
  const listPurchases = () => state.getValues().purchases;

  const findActivePurchase = productId =>
    listPurchases().find(
      purchase =>
        purchase.productId === productId && purchase.state !== 'refunded',
    );

  const updatePurchase = (token, changes) =>
    state.setValues({
      purchases: listPurchases().map(purchase =>
        purchase.token === token ? {...purchase, ...changes} : purchase,
      ),
    });

  const addPurchase = (productId, purchaseState) => {
    const purchaseCount = state.getValues().purchaseCount + 1;
    const purchase = {
      productId,
      state: purchaseState,
      token: `token-${purchaseCount}`,
      isAcknowledged: false,
    };
    state.setValues({purchaseCount, purchases: [...listPurchases(), purchase]});
    return purchase;
  };

  return {
    listPurchases,
    findActivePurchase,
    addPurchase,

    /** Buys the product outside the app, or confirms its pending payment. */
    grant: productId => {
      const {token} =
        findActivePurchase(productId) ?? addPurchase(productId, 'pending');
      updatePurchase(token, {state: 'purchased'});
    },

    refund: productId =>
      updatePurchase(findActivePurchase(productId)?.token, {state: 'refunded'}),

    /** Drops the product without a trace, as Play does after a refund or a declined payment. */
    remove: productId =>
      state.setValues({
        purchases: listPurchases().filter(
          purchase => purchase.productId !== productId,
        ),
      }),

    acknowledge: token => updatePurchase(token, {isAcknowledged: true}),
  };
};
