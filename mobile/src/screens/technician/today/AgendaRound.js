import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Column, Icon, Row, SectionHeader, Touchable } from "../../../components/common";
import { RoundProgressBar } from "../../../components/rounds/RoundProgressBar";
import { StopList } from "../../../components/rounds/StopList";
import { useRoundText } from "../../../components/rounds/useRoundText";
import { useFormat } from "../../../hooks/useFormat";

/** A round on Today. An earlier one shows only the stops that are left. */
export function AgendaRound({ round, isEarlier, nextStopId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { formatProgress } = useRoundText();
  const title = isEarlier
    ? t("rounds.today.unfinishedRound", { date: formatDate(round.date, "short") })
    : (round.name ?? t("rounds.today.yourRound"));
  return (
    <Column>
      <Touchable
        accessibilityLabel={`${t("rounds.today.viewRound")}: ${title}, ${formatProgress(round)}`}
        onPress={() => navigation.navigate("RoundDetail", { roundId: round.id })}
      >
        <Column gap="md">
          <Row gap="xs">
            <Column isFlexible>
              <SectionHeader title={title} detail={formatProgress(round)} />
            </Column>
            <Icon name="chevron-forward" color="brandText" />
          </Row>
          <RoundProgressBar round={round} />
        </Column>
      </Touchable>
      <StopList round={round} nextStopId={nextStopId} hidesFinishedStops={isEarlier} />
    </Column>
  );
}
