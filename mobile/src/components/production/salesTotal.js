export function salesTotal(sales) {
  return { total: sales.reduce((sum, sale) => sum + sale.amount, 0), count: sales.length };
}
