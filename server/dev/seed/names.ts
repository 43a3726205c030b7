function splitList(list: string): string[] {
    return list.trim().split(/,\s*/);
}

export const FIRST_NAMES = splitList(`
    Aiden, Amari, Andrés, Ava, Beau, Bennett, Brody, Bryce, Caleb, Camden, Carter, Chase, Cole, Colt, Cooper, Cruz, Darius, Diego,
    Easton, Eli, Emmett, Ezra, Finn, Gavin, Grady, Harper, Hudson, Isaiah, Jace, Jaylen, Josiah, Kai, Kenji, Knox, Landon, Leo, Levi,
    Luca, Malik, Marcus, Mason, Mateo, Maya, Micah, Miles, Nico, Noah, Nolan, Owen, Parker, Quinn, Rafael, Reese, Rhett, Rohan,
    Ryder, Santiago, Sawyer, Tate, Theo, Trey, Tucker, Wade, Weston, Wyatt, Xavier, Yadiel, Zane`);

export const LAST_NAMES = splitList(`
    Alvarez, Bennett, Brooks, Castillo, Chen, Dawson, Ellis, Foster, García, Hayes, Ibarra, Jackson, Kowalski, Lawson, Mitchell,
    Morales, Nakamura, Nguyen, O'Brien, Patel, Porter, Reyes, Sullivan, Thompson, Underwood, Vargas, Walker, Young, Zimmerman`);

export const BALLPARK_PREFIXES = splitList(`
    Cedar Ridge, Lakeside, Oak Hollow, Mill Creek, Sunset, Pioneer, Willow Bend, Eagle Point, Prairie View, Stonebridge, Maple Grove,
    Copper Hill, Northgate, Heron Bay, Foxfield, Red Rock, Sycamore`);

export const BALLPARK_SUFFIXES = splitList('Park, Ballfields, Youth Complex, Field, Sports Park');
