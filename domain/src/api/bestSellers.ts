export interface BestSellers {
  /** Best first. The phone has the products themselves, and staff are sent no figures. */
  productIds: string[];
}
