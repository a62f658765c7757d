import { View } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../styles/common.styles';
import { styles } from '../styles/surface.styles';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * A name column followed by right-aligned figures. `columns` is `{ label, tone? }` for each figure;
 * a row is `{ key, name, note?, noteTone?, figures, onPress? }`.
 */
const FigureTable = ({ nameLabel, columns, rows }) => (
  <View>
    <View aria-hidden style={[styles.tableRow, styles.tableHeader]}>
      <AppText variant="tiny" tone="quiet" isControl style={styles.tableName}>
        {nameLabel}
      </AppText>
      {columns.map(({ label }) => (
        <AppText key={label} variant="tiny" tone="quiet" isControl style={styles.tableFigure}>
          {label}
        </AppText>
      ))}
    </View>
    {rows.map(({ key, name, note, noteTone = 'quiet', figures, onPress }) => {
      const Row = onPress ? Touchable : View;
      const spokenFigures = columns.map(({ label }, index) => `${label} ${figures[index]}`);
      return (
        <Row
          key={key}
          accessible
          role={onPress ? 'button' : 'group'}
          aria-label={[name, note, ...spokenFigures].filter(Boolean).join(', ')}
          style={[styles.tableRow, commonStyles.divided]}
          onPress={onPress}
        >
          <View style={styles.tableName}>
            <AppText variant="labelStrong" isControl>
              {name}
            </AppText>
            {note && (
              <AppText variant="tiny" tone={noteTone} isControl>
                {note}
              </AppText>
            )}
          </View>
          {columns.map(({ label, tone }, index) => (
            <AppText
              key={label}
              variant="tableNumber"
              tone={tone}
              isControl
              style={styles.tableFigure}
            >
              {figures[index]}
            </AppText>
          ))}
        </Row>
      );
    })}
  </View>
);

FigureTable.propTypes = {
  nameLabel: PropTypes.string.isRequired,
  columns: PropTypes.array.isRequired,
  rows: PropTypes.array.isRequired,
};

export default FigureTable;
