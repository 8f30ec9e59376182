import { briefMoneyText, numberText } from "@fieldpace/rules/money";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useSelector } from "react-redux";
import ChipRow from "../../components/basics/ChipRow";
import SearchBox from "../../components/basics/SearchBox";
import SectionTitle from "../../components/basics/SectionTitle";
import ListPage from "../../components/layout/ListPage";
import PinnedBar from "../../components/layout/PinnedBar";
import TabPage from "../../components/layout/TabPage";
import EmptyPipeline from "../../components/pipeline/EmptyPipeline";
import PipelineFilters from "../../components/pipeline/PipelineFilters";
import ProspectRow from "../../components/pipeline/ProspectRow";
import { useProspects } from "../../components/pipeline/useProspects";
import { useOwnerChoice } from "../../hooks/useOwnerChoice";
import { useSettledText } from "../../hooks/useSettledText";
import { useViewedUser } from "../../hooks/useViewedUser";
import { stageLines } from "../../store/pipeline/stageLines";
import { selectCurrency, selectStages } from "../../store/records/organizationSelectors";
import { offeredOptions } from "../../utils/options";

const NO_FILTERS = { stageId: null, attention: null };
const ALL_STAGES = { value: null, label: "All" };

const typeOfLine = (line) => (line.heading ? "heading" : "prospect");

export default function PipelineScreen() {
  const navigation = useNavigation();
  const { isReadOnly } = useViewedUser();
  const { whose, chooser } = useOwnerChoice("pipelineItems");
  const stages = useSelector(selectStages);
  const currency = useSelector(selectCurrency);
  const [typed, setTyped] = useState("");
  const [choices, setChoices] = useState(NO_FILTERS);
  const choose = (changes) => setChoices({ ...choices, ...changes });
  const { stageId, attention } = choices;

  const search = useSettledText(typed.trim());
  const filter = { ...whose, stageId, attention, search };
  const list = useProspects(filter);
  const totals = list.hasMore ? list.data.stages : undefined;
  const lines = useMemo(() => stageLines(list.items, stages, totals), [list.items, stages, totals]);

  function onClear() {
    setTyped("");
    choose(NO_FILTERS);
  }

  function renderLine({ item: line }) {
    if (!line.heading) return <ProspectRow isReadOnly={isReadOnly} prospect={line} showsOwner={Boolean(whose.scope)} />;
    return (
      <SectionTitle note={`${numberText(line.count)} · ${briefMoneyText(line.value, currency)}`} title={line.heading} />
    );
  }

  return (
    <TabPage title="Pipeline">
      <PinnedBar>
        <SearchBox onChangeText={setTyped} placeholder="Name, company, stage or notes" value={typed} />
        <ChipRow
          onChange={(id) => choose({ stageId: id })}
          options={[ALL_STAGES, ...offeredOptions(stages, stageId)]}
          scrolls
          value={stageId}
        />
      </PinnedBar>
      <ListPage
        // A new search or stage starts from the top.
        key={`${stageId} ${search}`}
        data={lines}
        empty={<EmptyPipeline filter={filter} onClear={onClear} />}
        getItemType={typeOfLine}
        header={
          <PipelineFilters
            attention={attention}
            onChange={choose}
            onOpenProduction={() => navigation.navigate("ProductionList", { filter: whose, isReadOnly })}
            ownerChooser={chooser}
          />
        }
        list={list}
        renderItem={renderLine}
      />
    </TabPage>
  );
}
