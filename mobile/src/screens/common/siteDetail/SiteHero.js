import { useTranslation } from "react-i18next";

import { Banner, Button, HeroCard, Row } from "../../../components/common";
import { canGetDirections } from "../../../domain/geography";
import { useDirections } from "../../../hooks/useDirections";
import { useFormat } from "../../../hooks/useFormat";
import { callPhoneNumber } from "./contactLinks";

/** What a technician needs on arrival: the address, whom to call and how to get in. */
export function SiteHero({ site }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const openDirections = useDirections();
  const hasDirections = canGetDirections(site);
  return (
    <>
      {Boolean(site.retired_on) && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          message={t("sites.retiredBanner", { date: formatDate(site.retired_on) })}
        />
      )}
      <HeroCard
        eyebrow={t(site.address ? "sites.fields.address" : "sites.noAddress")}
        title={site.address ?? site.name}
        subtitle={site.contact_name}
      >
        {Boolean(hasDirections || site.contact_phone) && (
          <Row>
            {hasDirections && (
              <Button
                isFlexible
                variant="onBrand"
                icon="navigate"
                label={t("sites.directions")}
                onPress={() => openDirections(site)}
              />
            )}
            {Boolean(site.contact_phone) && (
              <Button
                isFlexible
                variant="onBrandTinted"
                icon="call"
                label={t("sites.call")}
                onPress={() => callPhoneNumber(site.contact_phone)}
              />
            )}
          </Row>
        )}
      </HeroCard>
      {Boolean(site.access_notes) && <Banner icon="key-outline" message={site.access_notes} />}
    </>
  );
}
