import { foldText } from "@fieldpace/rules/search";
import Check from "lucide-react-native/icons/check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useState } from "react";
import { FlatList, StyleSheet, Text } from "react-native";
import { colors, radii, surfaces, textStyles } from "../../constants/theme";
import SearchBox from "../basics/SearchBox";
import Touchable from "../basics/Touchable";
import RowText from "../rows/RowText";

const MOST_WITHOUT_SEARCH = 9;

function matching(options, query) {
  const wanted = foldText(query);
  if (wanted === "") return options;
  return options.filter(({ label, detail }) => foldText(`${label} ${detail ?? ""}`).includes(wanted));
}

function Choice({ option, isChosen, isMultiple, onPress }) {
  const Box = isChosen ? SquareCheck : Square;

  return (
    <Touchable
      accessibilityHint={option.detail}
      aria-checked={isChosen}
      aria-label={option.label}
      onPress={onPress}
      role={isMultiple ? "checkbox" : "radio"}
      style={[surfaces.row, isChosen && !isMultiple && styles.chosen]}
    >
      {isMultiple && <Box color={isChosen ? colors.accent : colors.inputBorder} size={22} />}
      <RowText
        detail={option.detail}
        numberOfLines={2}
        title={option.label}
        titleStyle={isChosen ? styles.chosenLabel : styles.label}
      />
      {isChosen && !isMultiple && <Check color={colors.onSelected} size={20} />}
    </Touchable>
  );
}

export default function ChoiceList({
  options,
  chosen,
  onChoose,
  isMultiple,
  emptyText = "Nothing to choose from yet",
  onSearch,
  onEndReached
}) {
  const [query, setQuery] = useState("");
  const isSearchable = options.length > MOST_WITHOUT_SEARCH || Boolean(onSearch);

  function onChangeQuery(text) {
    setQuery(text);
    onSearch?.(text);
  }

  // A FlatList, unlike a FlashList, can be as short as its rows.
  return (
    <>
      {isSearchable && <SearchBox onChangeText={onChangeQuery} value={query} />}
      <FlatList
        ListEmptyComponent={
          <Text style={[textStyles.secondary, styles.empty]}>{query ? "No matches" : emptyText}</Text>
        }
        alwaysBounceVertical={false}
        data={onSearch ? options : matching(options, query)}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        onEndReached={onEndReached}
        renderItem={({ item }) => (
          <Choice
            isChosen={chosen.includes(item.value)}
            isMultiple={isMultiple}
            onPress={() => onChoose(item.value)}
            option={item}
          />
        )}
        style={[styles.list, isSearchable && styles.steadyHeight]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  // The dialog would jump at each letter typed if its height followed the matches.
  steadyHeight: { height: 360, borderBottomWidth: 1, borderBottomColor: colors.cardBorder },
  chosen: { borderRadius: radii.tile, backgroundColor: colors.selected },
  label: { fontWeight: "500" },
  chosenLabel: { color: colors.onSelected },
  empty: { paddingVertical: 20, textAlign: "center" }
});
