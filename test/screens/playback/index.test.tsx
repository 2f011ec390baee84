import './controls.suite';
import './guide.suite';
import './guideRefresh.suite';
import './nowNext.suite';
import './streams.suite';
import './subtitleAccount.suite';
import './subtitleDownloads.suite';
import './subtitleSearch.suite';
