import "./support/consoleOutput";

import "./fakes/hermes";
import "./fakes/biometrics";
import "./fakes/camera";
import "./fakes/crashlytics";
import "./fakes/display";
import "./fakes/networking";
import "./fakes/notifications";
import "./fakes/rendering";
import "./fakes/storage";
import "./fakes/system";
