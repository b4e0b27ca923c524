import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash-2';
import { canAddPoint, describePoint, type Plan, type PlanEdit } from '../../lib/planner/plan';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';

interface PointSheetProps {
  plan: Plan;
  index: number;
  onEdit: (edit: PlanEdit) => void;
  onInsertBefore: () => void;
  onClose: () => void;
}

export function PointSheet({ plan, index, onEdit, onInsertBefore, onClose }: PointSheetProps) {
  const canExtend = plan.points.length > 1 && canAddPoint(plan);
  return (
    <Sheet title={`Change ${describePoint(plan, index)}`} onClose={onClose}>
      <AppText color="textSecondary">To move a point, hold it on the map and drag.</AppText>
      <RowGroup>
        {canExtend && index === 0 && (
          <Row
            icon={Repeat}
            title="Finish here too"
            onPress={() => onEdit({ type: 'addPoint', point: plan.points[0] })}
          />
        )}
        {canExtend && index > 0 && (
          <Row icon={MapPinPlus} title="Add a waypoint before it" onPress={onInsertBefore} />
        )}
        <Row
          icon={Trash}
          title="Remove point"
          isDestructive
          onPress={() => onEdit({ type: 'removePoint', index })}
        />
      </RowGroup>
    </Sheet>
  );
}
