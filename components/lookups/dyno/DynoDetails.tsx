import uniq from 'lodash-es/uniq';
import {Fragment, memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getFullName} from '../../../models/catalogue/variant';
import type {DynoCurve} from '../../../models/dyno-graph/dyno-curve';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {Footnote} from '../../common/list/Footnote';
import {ListRow} from '../../common/list/ListRow';
import {LineSwatch} from '../dyno-chart/LineSwatch';
import {formatEngineDetails} from '../shared/catalogue-text';
import {CurveDetails} from './CurveDetails';

/** The peaks and origin of each curve. Memoized, because its screen renders on each move of the cursor. */
export const DynoDetails = memo(function DynoDetailsContent({
  curves,
}: {
  curves: DynoCurve[];
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {curves.map((curve, index) => {
        const variant = getCatalogue().getVariant(curve.refVehicleId);
        return (
          <Fragment key={index}>
            {curves.length > 1 && (
              <ListRow
                leading={<LineSwatch curveIndex={index} />}
                title={getFullName(variant)}
                subtitle={formatEngineDetails(variant)}
              />
            )}
            <CurveDetails curve={curve} />
          </Fragment>
        );
      })}
      {uniq(curves.map(({basis}) => basis)).map(basis => (
        <Footnote key={basis} text={t(`lookups.dyno.${basis}Note`)} />
      ))}
    </>
  );
});
