import './lockedItems.suite';
import './parentalControls.suite';
import './pinStorage.suite';
import './settings.suite';
import './unlock.suite';
