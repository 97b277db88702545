import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import Code from 'lucide-react-native/icons/code';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import Plane from 'lucide-react-native/icons/plane';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';

/** The keys are stored in `Space.iconValue`, so a key never changes. */
export const SPACE_SYMBOLS: ReadonlyMap<string, { label: string; icon: LucideIcon }> = new Map(
    Object.entries({
        briefcase: { label: 'Briefcase', icon: Briefcase },
        house: { label: 'House', icon: House },
        people: { label: 'People', icon: Users },
        school: { label: 'School', icon: GraduationCap },
        book: { label: 'Book', icon: BookOpen },
        code: { label: 'Code', icon: Code },
        bank: { label: 'Bank', icon: Landmark },
        shopping: { label: 'Shopping', icon: ShoppingBag },
        plane: { label: 'Plane', icon: Plane },
        heart: { label: 'Heart', icon: Heart },
        star: { label: 'Star', icon: Star },
        music: { label: 'Music', icon: Music },
        camera: { label: 'Camera', icon: Camera },
        art: { label: 'Art', icon: Palette },
        games: { label: 'Games', icon: Gamepad2 },
        fitness: { label: 'Fitness', icon: Dumbbell },
        science: { label: 'Science', icon: FlaskConical },
        tools: { label: 'Tools', icon: Wrench },
        mail: { label: 'Mail', icon: Mail },
        coffee: { label: 'Coffee', icon: Coffee },
    }),
);
