import { allOrPart, anyQuantity } from './choices';

const anyGoods = ({ random, products }) =>
  random.pick(products.filter((product) => !product.isService));

export const stockOperations = {
  findStock(trader) {
    const { shop, random, branchIds } = trader;
    return shop.adjustStock(anyGoods(trader), anyQuantity(random), {
      branchId: random.pick(branchIds),
    });
  },

  async loseStock(trader) {
    const { shop, random, branchIds } = trader;
    const product = anyGoods(trader);
    const branchId = random.pick(branchIds);
    const held = await shop.stockOf(product, branchId);
    return held > 0 ? shop.adjustStock(product, -allOrPart(random, held), { branchId }) : undefined;
  },

  transferStock(trader) {
    const { shop, random, branchIds } = trader;
    const [fromBranchId, toBranchId] = random.chance(0.5) ? branchIds : branchIds.toReversed();
    const lines = [{ productId: anyGoods(trader).id, qty: anyQuantity(random) }];
    return shop.post('/stock-transfers', { fromBranchId, toBranchId, lines, overrideStock: true });
  },
};
