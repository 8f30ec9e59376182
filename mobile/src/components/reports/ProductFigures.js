import { briefMoneyText } from "@fieldpace/rules/money";
import { useSelector } from "react-redux";
import { selectCurrency } from "../../store/records/organizationSelectors";
import { productTypeText } from "../../utils/reportText";
import FirstFew from "../layout/FirstFew";
import RankedBars from "./RankedBars";
import ReportCard from "./ReportCard";

export default function ProductFigures({ products, onOpenSales }) {
  const currency = useSelector(selectCurrency);
  const rows = products.map(({ productType, total }) => ({
    id: productType,
    label: productTypeText(productType),
    size: total,
    value: briefMoneyText(total, currency),
    onPress: () => onOpenSales(productTypeText(productType), { productType })
  }));

  return (
    <ReportCard title="Production by product">
      <FirstFew count={6} items={rows} noun="products">
        {(shown) => <RankedBars rows={shown} />}
      </FirstFew>
    </ReportCard>
  );
}
